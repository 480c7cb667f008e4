import assert from 'node:assert/strict';
import {beforeEach, test} from 'node:test';
import {assertError, assertFields} from '../support/assertions.js';
import {createTrainee, createUser} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';
import {fetchItems} from '../support/training.js';

const TEN_NAMES = ['Ann', 'Bob', 'Cy', 'Di', 'Ed', 'Flo', 'Gus', 'Hal', 'Ida', 'Jo'];
const ANN_AND_BOB = ['Ann Alpha <a@example.com>', 'Bob Beta <b@example.com>'];

const server = useTestServer();
let manager;

beforeEach(async () => {
  manager = await createUser(server, {plan: 'pro'});
});

const postPreview = (body) => manager.api.post('/trainee-imports/preview').type('text/csv').send(body);
const postImport = (items, fields) => manager.api.post('/trainee-imports').send({items, ...fields});
const formatPerson = ({name, email}) => (email ? `${name} <${email}>` : name);

for (const [description, text, expectedPeople] of [
  [
    'quoted names with addresses',
    '"Alpha, Ann" <a@example.com>, "Beta, Bob" <b@example.com>',
    ['Alpha, Ann <a@example.com>', 'Beta, Bob <b@example.com>'],
  ],
  ['ten names over two lines', `${TEN_NAMES.slice(0, 5).join(', ')}\n${TEN_NAMES.slice(5).join(', ')}`, TEN_NAMES],
  ['columns under a header', 'Name,Email\nAnn Alpha,a@example.com\nBob Beta,b@example.com', ANN_AND_BOB],
  ['last and first names', 'Alpha;Ann\nBeta;Bob\nGamma;Ann', ['Alpha, Ann', 'Beta, Bob', 'Gamma, Ann']],
  [
    'one name with two addresses',
    'Ann <a@example.com>\nAnn <b@example.com>',
    ['Ann <a@example.com>', 'Ann <b@example.com>'],
  ],
  [
    'two names with one address',
    'Ann <s@example.com>\nBob <s@example.com>',
    ['Ann <s@example.com>', 'Bob <s@example.com>'],
  ],
  [
    "Outlook's recipients",
    'Alpha, Ann <a@example.com>; Beta, Bob <b@example.com>',
    ['Alpha, Ann <a@example.com>', 'Beta, Bob <b@example.com>'],
  ],
  ['a range of a spreadsheet', 'Ann\tAlpha\ta@example.com\r\nBob\tBeta\tB@Example.com\r\n', ANN_AND_BOB],
  ['a name and an address on each line', 'Ann Alpha a@example.com\nBob Beta (b@example.com)', ANN_AND_BOB],
  ['a numbered list with a repeat', '1. José Alpha\n2) Bob\n3. JOSE  ALPHA', ['José Alpha', 'Bob']],
  ['full names in pairs', 'Ann Alpha, Bob Beta\nCy Gamma, Di Delta', ['Ann Alpha', 'Bob Beta', 'Cy Gamma', 'Di Delta']],
  [
    'a long name among last and first names',
    'Alpha, Ann\nDe la Cruz, Ana Maria\nBeta, Bob',
    ['Alpha, Ann', 'De la Cruz, Ana Maria', 'Beta, Bob'],
  ],
  ['one column of names with commas', 'Name\nAlpha, Ann\n"Beta, Bob"', ['Alpha, Ann', 'Beta, Bob']],
  [
    'a French header under a title',
    'Liste du personnel\n\nNom;Prénom;Courriel\nAlpha;Ann;a@example.com',
    [ANN_AND_BOB[0]],
  ],
  ['mailboxes in a Name column', 'Name\nAnn Alpha <a@example.com>', [ANN_AND_BOB[0]]],
  ['a group after the address', 'Ann Alpha,a@example.com,Days\nBob Beta,b@example.com,Days', ANN_AND_BOB],
  ['a table in a code fence', '```\nName,Email\nAnn Alpha,a@example.com\n```', [ANN_AND_BOB[0]]],
  ['UTF-16', Buffer.from('\uFEFFName\tEmail\nJosé\ta@example.com', 'utf16le'), ['José <a@example.com>']],
  ['Windows-1252', Buffer.from('Name\nJosé', 'latin1'), ['José']],
]) {
  test(`reads ${description}`, async () => {
    const {body} = await postPreview(text).expect(200);

    assert.deepEqual(body.items.map(formatPerson), expectedPeople);
  });
}

test('reads external ids and groups, and stores nothing', async () => {
  const {body} = await postPreview('Employee ID,Name,Shop,Shift,Phone\n007,Ann,North,Days; Nights,555').expect(200);

  assert.deepEqual(body.items, [{name: 'Ann', email: null, externalId: '007', groups: ['North', 'Days', 'Nights']}]);
  assert.deepEqual(await fetchItems(manager, '/trainees'), []);
});

test('notes what must be corrected, and who is on the roster', async () => {
  await createTrainee(manager, {name: 'Ann'});

  const {body} = await postPreview('Name,Email,ID\nann,,\n,b@example.com,\nCy,cy@,1\nDi,,1').expect(200);

  assert.deepEqual(body.notes, [
    {index: 0, code: 'on_roster'},
    {index: 1, code: 'name_missing'},
    {index: 2, code: 'email_invalid'},
    {index: 3, code: 'external_id_repeated'},
  ]);
});

for (const [code, body] of [
  ['import_empty', ''],
  ['import_empty', 'Name,Email\n'],
  ['import_unreadable', Buffer.from('PK\x03\x04\0\0')],
  ['import_unreadable', 'Name,Email\n"Ann,a@example.com\nBob,b@example.com'],
  ['import_name_column_missing', 'ID,Shift\n1,Days'],
  ['import_too_large', 'Ann\n'.repeat(5001)],
]) {
  test(`refuses ${JSON.stringify(String(body).slice(0, 16))} with ${code}`, async () => {
    assertError(await postPreview(body), 400, code);
  });
}

test('importing twice creates nobody twice', async () => {
  const items = [{name: 'Ann', email: 'a@example.com'}, {name: 'Ann', email: 'b@example.com'}, {name: 'Bob'}];
  const {body: first} = await postImport(items).expect(200);

  const {body: second} = await postImport(items).expect(200);

  assert.deepEqual(second, {createdCount: 0, existingCount: 3, traineeIds: first.traineeIds});
});

test('completes a person who is on the roster', async () => {
  await createTrainee(manager, {name: 'José'});

  await postImport([{name: 'Jose', email: 'j@example.com'}], {groups: ['Days']}).expect(200);

  const [trainee, ...others] = await fetchItems(manager, '/trainees');
  assertFields({...trainee, others}, {name: 'José', email: 'j@example.com', groups: ['Days'], others: []});
});

test('imports nobody when one address is invalid, and names the item', async () => {
  const response = await postImport([{name: 'Ann'}, {name: 'Bob', email: 'bob@'}]);

  assertFields(response.body, {code: 'invalid_email', index: 1});
  assert.deepEqual(await fetchItems(manager, '/trainees'), []);
});

test('a column of row numbers is not an external id', async () => {
  const {body} = await postPreview('No.,Name\n1,Ann').expect(200);

  assertFields(body.items[0], {name: 'Ann', externalId: null});
});

test('refuses a row with the external id of someone else on the roster', async () => {
  await createTrainee(manager, {name: 'Ann Alpha', externalId: '1'});

  const {body} = await postPreview('ID,Name\n1,Bob Beta').expect(200);

  assert.deepEqual(body.notes, [{index: 0, code: 'external_id_repeated'}]);
  assertError(await postImport(body.items), 409, 'external_id_in_use');
});

test('finds a person with a changed last name by external id', async () => {
  const {id} = await createTrainee(manager, {name: 'Ann Alpha', externalId: '1'});

  const {body} = await postImport([{name: 'Ann Beta', externalId: '1'}]).expect(200);

  assert.deepEqual(body.traineeIds, [id]);
});

test('refuses a row that matches two people on the roster', async () => {
  await Promise.all(['1', '2'].map((externalId) => createTrainee(manager, {name: 'Ann', externalId})));

  const {body} = await postPreview('Ann <a@example.com>').expect(200);

  assert.deepEqual(body.notes, [{index: 0, code: 'name_ambiguous'}]);
  assertError(await postImport(body.items), 409, 'trainee_name_ambiguous');
});

test('the preview matches one person on the roster with only one of two namesakes', async () => {
  await createTrainee(manager, {name: 'Ann'});

  const {body} = await postPreview('Ann <a@example.com>\nAnn <b@example.com>').expect(200);

  assert.deepEqual(body.notes, [{index: 0, code: 'on_roster'}]);
});
