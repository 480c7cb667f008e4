import {createLocale} from '../../../base/i18n/createLocale';
import {sortByUrgency} from '../profile/trainingLists';
import {describeDeadline} from '../statuses';

test.each([
  [{status: 'not_started', dueOn: '2027-03-01'}, 'Due Mar 1, 2027'],
  [{status: 'not_started', dueOn: '2027-03-01', isOverdue: true}, 'Was due Mar 1, 2027'],
  [{status: 'qualified', dueOn: '2027-03-01', validUntil: '2028-01-01'}, 'Valid until Jan 1, 2028'],
  [{status: 'qualified', dueOn: '2027-03-01', isOverdue: true}, 'Was due Mar 1, 2027'],
  [{status: 'expired', validUntil: '2026-01-01'}, 'Ended Jan 1, 2026'],
  [{status: 'retraining_required', validUntil: '2028-01-01'}, undefined],
])('the deadline of %j is %j', (qualification, expected) => {
  expect(describeDeadline(qualification, createLocale('en'))?.label).toBe(expected);
});

test('overdue qualifications precede open, met and archived ones', () => {
  const qualifications = [
    {sopTitle: 'A', status: 'not_started', isArchived: true},
    {sopTitle: 'B', status: 'qualified'},
    {sopTitle: 'C', status: 'expired'},
    {sopTitle: 'D', status: 'not_started', isOverdue: true},
  ];

  expect(sortByUrgency(qualifications).map(({sopTitle}) => sopTitle)).toEqual(['D', 'C', 'B', 'A']);
});
