import {normalizeEmail} from '../../src/base/emailAddress.js';
import {setPlan} from '../../src/features/plans/purchases.js';

export const setPlanCommand = {
  parameters: ['EMAIL', 'free|pro'],

  async execute({knex}, [emailText, plan]) {
    const email = normalizeEmail(emailText);
    const user = await knex('users').where({email}).first('id');
    if (!user) {
      throw new Error(`no account has the email ${email}`);
    }
    await setPlan(knex, user.id, plan);
    return `${email} is on the ${plan} plan`;
  },
};
