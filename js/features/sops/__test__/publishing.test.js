import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {buildSteps, renderSop} from './renderSop';

const FLAGGED_STEPS = buildSteps({1: {needsReview: true}});
const APPROVAL = {reviewedAt: '2027-01-10T12:00:00Z', reviewedBy: 'Demo Approver'};

async function renderEditedTitle(fields) {
  const app = await renderSop(fields);
  await app.pressButton('Edit');
  await app.pressButton(/Step 1 ·/);
  fireEvent.changeText(screen.getByLabelText('Step title'), 'Shut the valve');
  return app;
}

async function exportPdfHtml({platform, pressButton}) {
  await pressButton('More options');
  await pressButton('Export PDF');
  await waitFor(() => expect(platform.controls.outputs.pdfs).toHaveLength(1));
  return platform.controls.outputs.pdfs[0].html;
}

describe('the next action', () => {
  test.each([
    ['Publish', {}],
    ['Check 1 step', {steps: FLAGGED_STEPS}],
    ['Send for approval', {canPublish: false}],
    ['Review and approve', {publishingState: 'waiting'}],
  ])('is %p alone', async (expectedName, fields) => {
    await renderSop(fields);

    const buttons = screen.getAllByRole('button', {name: /^(Publish$|Check \d|Send for|Review and)/});
    expect(buttons.map(({props}) => props.accessibilityLabel)).toEqual([expectedName]);
  });

  test('is none for the author of a waiting revision', async () => {
    await renderSop({publishingState: 'waiting', canPublish: false});

    expect(screen.getByText('Follow step by step')).toBeOnTheScreen();
  });
});

describe('publishing', () => {
  test('is not offered over unwritten steps', async () => {
    const {pressButton} = await renderSop({steps: FLAGGED_STEPS, narrationStatus: 'absent'});

    await pressButton('More options');

    expect(screen.queryByRole('button', {name: 'Publish'})).toBeNull();
  });

  test('warns that it clears the remaining wording flags', async () => {
    const {pressButton} = await renderSop({steps: FLAGGED_STEPS});
    await pressButton('More options');

    await pressButton('Publish');

    expect(await screen.findByText(/1 step still needs a wording check/)).toBeOnTheScreen();
  });

  test('takes two taps, and shows the approver', async () => {
    const {pressButton} = await renderSop();

    await pressButton('Publish');
    await pressButton('Publish');

    expect(await screen.findByText(/Approved by Demo Author/)).toBeOnTheScreen();
  });

  test('keeps a typed change note when the sheet is closed', async () => {
    const {pressButton} = await renderSop({revision: 2, publishedRevision: 1});
    await pressButton('Publish');
    fireEvent.changeText(screen.getByLabelText('What changed (optional)'), 'New seal');

    await pressButton('Close');
    await pressButton('Publish');

    expect(screen.getByLabelText('What changed (optional)')).toHaveDisplayValue('New seal');
  });

  test('refuses a revision that arrived under the sheet', async () => {
    const {sop, services, pressButton} = await renderSop();
    await pressButton('Publish');
    sop.revision = 2;
    await act(() => services.queryClient.refetchQueries({queryKey: ['sop']}));

    await pressButton('Publish');

    await screen.findByText('This SOP was changed on another device.');
    expect(sop.publishedRevision).toBeNull();
  });

  test('Save and publish publishes the saved revision', async () => {
    const {sop, pressButton} = await renderEditedTitle();

    await pressButton('Save and publish');

    await screen.findByText('Follow step by step');
    expect(sop).toMatchObject({revision: 2, publishedRevision: 2});
  });

  test('Save and publish sends a change note when the SOP has confirmed results', async () => {
    const {sop, backend, pressButton} = await renderEditedTitle({publishedRevision: 1, hasConfirmedResults: true});
    backend.on('POST /sops/:id/review', ({body: {changeNote}}) => ({
      body: Object.assign(sop, {changeNote, publishedRevision: 2, publishingState: 'published'}),
    }));
    await pressButton('Save and publish');
    fireEvent.changeText(screen.getByLabelText('What changed (optional)'), 'New seal');

    await pressButton('Save and publish');

    await screen.findByText('Follow step by step');
    expect(sop.changeNote).toBe('New seal');
  });

  test('Save and publish does not publish another member’s unread changes', async () => {
    const {sop, pressButton} = await renderEditedTitle();
    Object.assign(sop, {revision: 2, steps: [{...sop.steps[0], title: 'Shut the valve'}]});

    await pressButton('Save and publish');

    await screen.findByText('This SOP was changed on another device.');
    expect(sop.publishedRevision).toBeNull();
  });
});

describe('labels', () => {
  test('steps written by hand are a draft, not an AI draft', async () => {
    const app = await renderSop({isAiDraft: false});

    expect(screen.getByText('Draft')).toBeOnTheScreen();
    expect(await exportPdfHtml(app)).toContain('>Draft, not yet reviewed<');
  });

  test('the PDF has the published revision, not a later draft', async () => {
    const app = await renderSop({revision: 2, publishedRevision: 1, steps: buildSteps({0: {title: 'Add 10 spoons'}})});
    const published = {revision: 1, ...APPROVAL, steps: buildSteps({0: {title: 'Add 1 spoon'}})};
    app.backend.on('GET /sops/:id/revisions/:revision', () => ({body: published}));

    const html = await exportPdfHtml(app);

    expect(html).toMatch(/Revision 1.*Approved by Demo Approver.*Add 1 spoon/s);
    expect(html).not.toContain('Add 10 spoons');
  });

  test('a next review that has come is due', async () => {
    await renderSop({nextReviewOn: '2020-01-01'});

    expect(screen.getByText('Review due')).toBeOnTheScreen();
  });

  test('the PDF has the document number, revision, approver and dates', async () => {
    const app = await renderSop({documentNumber: 'QA-17', revision: 3, nextReviewOn: '2099-06-01', ...APPROVAL});

    expect(await exportPdfHtml(app)).toMatch(
      /QA-17 · Revision 3.*Approved by Demo Approver on Jan 1\d, 2027.*Next review on Jun 1, 2099/s,
    );
  });
});

describe('deleting an SOP with confirmed results', () => {
  async function startDeletion() {
    const app = await renderSop({hasConfirmedResults: true});
    app.backend.on('POST /sops/:id/archive', () => ({
      body: Object.assign(app.sop, {publishingState: 'archived', archivedAt: APPROVAL.reviewedAt}),
    }));
    await app.pressButton('More options');
    await app.pressButton('Delete SOP');
    return app;
  }

  test('offers Archive first', async () => {
    const {pressButton} = await startDeletion();

    await pressButton('Archive');

    expect(await screen.findByText(/^Archived. It can’t be edited/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Share link'})).toBeNull();
  });

  test('still deletes after a second confirmation', async () => {
    const {backend, pressButton} = await startDeletion();

    await pressButton('Delete anyway');
    await pressButton('Delete');

    await waitFor(() => expect(backend.sops.size).toBe(0));
  });
});
