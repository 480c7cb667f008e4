import {findLatestAttempt} from '../outcomes';

test.each([
  ['an unfinished upload', {status: 'uploading'}],
  ['an expired upload', {status: 'failed', errorCode: 'upload_expired'}],
])('%s does not hide an earlier score', (_description, newestAttempt) => {
  const scoredAttempt = {status: 'scored'};

  expect(findLatestAttempt([newestAttempt, scoredAttempt])).toBe(scoredAttempt);
});
