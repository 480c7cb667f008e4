import {setPlan} from '../../src/features/plans/purchases.js';
import {getUser, requireWorkspace} from './workspaces.js';

/** Sets the plan of the account's default workspace. */
export const setPlanCommand = {
  parameters: ['EMAIL', 'free|pro'],

  async execute({knex}, [emailText, plan]) {
    const user = await getUser(knex, emailText);
    const {workspaceId} = await knex('members').where({userId: user.id, isDefault: true}).first('workspaceId');
    await setPlan(knex, workspaceId, plan);
    return `${user.email} is on the ${plan} plan`;
  },
};

export const setWorkspacePlanCommand = {
  parameters: ['WORKSPACE_ID', 'free|pro'],

  async execute({knex}, [workspaceId, plan]) {
    await requireWorkspace(knex, workspaceId);
    await setPlan(knex, workspaceId.toLowerCase(), plan);
    return `workspace ${workspaceId} is on the ${plan} plan`;
  },
};
