import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {createWorkspaceRecord} from '../../../../dev/backend/records';
import {createErrorReply} from '../../../../dev/backend/routes';
import {renderApp} from '../../../../dev/testing/renderApp';
import {rebaseDraft, selectHasChanges, updateDetails} from '../../sops/editor/draftsSlice';

const TEAM_ID = 'team';
const AUTHOR_FIELDS = {role: 'author', permissions: ['readWorkspace', 'readSops', 'editSops']};
const TEAM_IMAGE = 'images/media_team_frames_3.jpg';
const OWN_IMAGE = 'images/media_own_frames_3.jpg';

const pressButton = async (user, name) => user.press((await screen.findAllByRole('button', {name})).at(-1));

/** Renders the app in a second workspace, where the user is an author. `membership.isActive` false removes them. */
async function renderTeamWorkspace() {
  const membership = {isActive: true};
  function prepare(backend) {
    const own = createWorkspaceRecord(backend.user);
    const team = {...own, id: TEAM_ID, name: 'North plant', isDefault: false, memberCount: 3, ...AUTHOR_FIELDS};
    backend.addSop({title: 'Own SOP', thumbnailUrl: 'http://backend.test/media/own/thumbnail.jpg'});
    const videoUrl = 'http://backend.test/media/team/video.mp4';
    backend.addSop({id: 'team-sop', title: 'Team SOP', ownerId: TEAM_ID, canDelete: false, videoUrl});
    backend.on('GET /workspaces', () => ({body: {items: membership.isActive ? [own, team] : [own]}}));
    backend.on('GET /sops', ({headers: {'Workspace-Id': workspaceId}}) =>
      workspaceId === TEAM_ID && !membership.isActive
        ? createErrorReply(404, 'not_a_member', {workspaceId})
        : {body: {items: [...backend.sops.values()].filter(({ownerId}) => ownerId === workspaceId), nextCursor: null}},
    );
  }
  const app = await renderApp({prepare});
  await screen.findByText('Own SOP');
  await pressButton(app.user, /My workspace/);
  await app.user.press(screen.getByRole('radio', {name: /North plant/}));
  await screen.findByText('Team SOP');
  return {...app, membership};
}

async function removeFromTeam({membership, services}) {
  membership.isActive = false;
  await act(() => services.queryClient.refetchQueries({queryKey: ['sops']}));
  await screen.findByText('Own SOP');
}

test('one workspace has no switcher', async () => {
  await renderApp({route: {name: 'Home', params: {screen: 'Settings'}}});

  await screen.findByText('My workspace');

  expect(screen.queryByText('Switch workspace')).toBeNull();
});

test('switching shows only that workspace’s SOPs', async () => {
  await renderTeamWorkspace();

  expect(screen.queryByText('Own SOP')).toBeNull();
});

test('an author is offered no assessment, archiving or deletion', async () => {
  const {user} = await renderTeamWorkspace();
  await pressButton(user, /Team SOP/);

  await pressButton(user, 'More options');

  expect(screen.getByText('History')).toBeOnTheScreen();
  expect(screen.queryByText(/^(Create assessment|Archive|Delete SOP)$/)).toBeNull();
});

test('an author is told whom to ask for an upgrade', async () => {
  const {user} = await renderTeamWorkspace();

  await user.press(screen.getByRole('tab', {name: /Settings/}));

  expect(screen.getByText('Ask an admin of this workspace to upgrade.')).toBeOnTheScreen();
});

test('Delete account says what stays with the team', async () => {
  const {navigation} = await renderTeamWorkspace();

  await act(async () => navigation.navigate('DeleteAccount'));

  expect(screen.getByText(/What you made in “North plant” stays/)).toBeOnTheScreen();
});

describe('after a removal, the next request', () => {
  test('returns to the own workspace and says why', async () => {
    await removeFromTeam(await renderTeamWorkspace());

    expect(screen.getByText('You’re no longer a member of North plant')).toBeOnTheScreen();
  });

  test('drops the offline copies and images of that workspace only', async () => {
    const app = await renderTeamWorkspace();
    [TEAM_IMAGE, OWN_IMAGE].forEach((name) => app.platform.controls.writeFile(name, new Uint8Array(1)));
    const listTeamKeys = async () => (await app.platform.storage.getAllKeys()).filter((key) => key.includes(TEAM_ID));
    expect(await listTeamKeys()).not.toEqual([]);

    await removeFromTeam(app);

    await waitFor(async () => expect(await listTeamKeys()).toEqual([]));
    const imageNames = await app.platform.files.list('images');
    expect([TEAM_IMAGE, OWN_IMAGE].filter((name) => imageNames.includes(name))).toEqual([OWN_IMAGE]);
  });

  test('drops the unsaved edits of that workspace', async () => {
    const app = await renderTeamWorkspace();
    const {store} = app.services;
    await act(async () => {
      store.dispatch(rebaseDraft({sop: structuredClone(app.backend.sops.get('team-sop'))}));
      store.dispatch(updateDetails({sopId: 'team-sop', changes: {title: 'Typed'}}));
    });

    await removeFromTeam(app);

    expect(selectHasChanges(store.getState(), 'team-sop')).toBe(false);
  });
});

test('the glossary saves typed terms with an accepted suggestion', async () => {
  const suggestion = {id: 'first', term: 'Hobart', replacedText: 'ho bart', correctionCount: 2};
  function prepare(backend) {
    backend.on('GET /workspaces/:id/glossary-suggestions', () => ({body: {items: [suggestion]}}));
    backend.on('PATCH /workspaces/:id', ({body}) => ({body}));
  }
  const {user, backend} = await renderApp({prepare, route: {name: 'Glossary'}});
  fireEvent.changeText(screen.getByLabelText('Terms'), ' O-ring \n\nO-ring');

  await pressButton(user, 'Add Hobart');
  await pressButton(user, 'Save');

  const findUpdate = () => backend.requests.find(({method}) => method === 'PATCH');
  await waitFor(() => expect(findUpdate().body).toEqual({glossary: ['O-ring', 'Hobart']}));
});
