// The loading, error and offline states of the assessment screens, and the screen after a crash.
import {waitForText} from '../support/page.js';
import {ASSESSMENTS_TAB} from '../support/training.js';

const REQUEST_STATES = {
  loading: {handleRoute: () => {}},
  error: {
    handleRoute: async (route) =>
      route.fulfill({response: await route.fetch(), status: 500, json: {code: 'internal_error'}}),
    text: 'Couldn’t load this',
  },
  offline: {handleRoute: (route) => route.abort(), text: 'No connection'},
};

function listScreens({user, openAssessment}) {
  return [
    {name: 'assessments', urlPattern: /\/(assessments|attention)(\?.*)?$/, user, route: ASSESSMENTS_TAB},
    {name: 'matrix', urlPattern: /\/training-matrix/, user, route: ASSESSMENTS_TAB, tabName: 'Skills matrix'},
    {
      name: 'assessment',
      urlPattern: /\/assessments\/[\w-]+$/,
      user,
      route: {name: 'Assessment', params: {assessmentId: openAssessment.id}},
    },
    {name: 'roster', urlPattern: /\/trainees(\?.*)?$/, user, route: ASSESSMENTS_TAB, tabName: 'People'},
    {
      name: 'person',
      urlPattern: /\/trainees\//,
      user,
      route: {name: 'Trainee', params: {traineeId: openAssessment.traineeId}},
    },
    {name: 'invite', urlPattern: /\/invites\/[\w-]+$/, link: openAssessment.inviteUrl},
  ];
}

async function captureCrash({demo, openApp, capture}) {
  // The recorder cannot render without its `target`.
  const page = await openApp({user: demo.user, route: {name: 'Recorder'}});
  await waitForText(page, 'Something went wrong');
  await capture(page, 'crash');
}

export async function captureStates(context) {
  const {demo, openApp, capture} = context;
  for (const {name, urlPattern, tabName, ...options} of listScreens(demo)) {
    for (const [stateName, {handleRoute, text}] of Object.entries(REQUEST_STATES)) {
      const page = await openApp({...options, preparePage: (newPage) => newPage.route(urlPattern, handleRoute)});
      if (tabName) {
        await page.getByRole('tab', {name: tabName}).click();
      }
      if (text) {
        await waitForText(page, text);
      }
      await capture(page, `${name}-${stateName}`);
      await page.unrouteAll({behavior: 'ignoreErrors'});
      await page.context().close();
    }
  }
  await captureCrash(context);
}
