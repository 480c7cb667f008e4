import {listMailRequests} from '../linkDelivery';

test('more than 500 people are mailed in several requests', () => {
  const traineeIds = Array.from({length: 501}, (_value, index) => `trainee-${index}`);

  expect(listMailRequests({traineeIds})).toEqual([
    {traineeIds: traineeIds.slice(0, 500)},
    {traineeIds: ['trainee-500']},
  ]);
});
