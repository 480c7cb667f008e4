// Starts the API, the worker, Metro and the browser preview, and seeds an empty database.
import concurrently from 'concurrently';
import {fileURLToPath} from 'node:url';
import {describeStartupError, findMissingPrerequisite} from './prerequisites.mjs';
import {seedDemoData, TEST_LOGINS, TEST_PASSWORD} from './seed/seedDemoData.mjs';

const {HOST = '127.0.0.1', PORT = '3000', PREVIEW_PORT = '8080', METRO_PORT = '8081'} = process.env;
const PREVIEW_ORIGINS = [`http://127.0.0.1:${PREVIEW_PORT}`, `http://localhost:${PREVIEW_PORT}`];
const MEDIA_DIRECTORY = process.env.MEDIA_DIRECTORY ?? fileURLToPath(new URL('../server/.data/media', import.meta.url));

function exitWithRemedy(remedy) {
  console.error(remedy);
  process.exit(1);
}

// The server's modules are imported late, so that missing packages get a remedy instead of a stack trace.
async function prepareSpeechModel() {
  const {ensureSpeechModel} = await import('../server/src/analysis/speech/modelDownload.js');
  try {
    await ensureSpeechModel({environment: process.env, onProgress: console.log});
  } catch (error) {
    console.warn(`No speech model (${error.message}). Videos are split by picture and markers only.`);
  }
}

async function startServer(onMail) {
  const {startDevServer} = await import('../server/dev/startDevServer.js');
  try {
    return await startDevServer({
      host: HOST,
      port: Number(PORT),
      publicUrl: process.env.PUBLIC_URL,
      mediaDirectory: MEDIA_DIRECTORY,
      allowedOrigins: PREVIEW_ORIGINS,
      onMail,
    });
  } catch (error) {
    return exitWithRemedy(describeStartupError(error) ?? error);
  }
}

function printMail({to, subject, text}) {
  console.log(`\n--- Mail to ${to}: ${subject}\n${text}\n---`);
}

function startBundlers(apiUrl) {
  const commands = [
    {name: 'metro', command: `npm start --silent -- --host ${HOST} --port ${METRO_PORT} --no-interactive`},
    {name: 'preview', command: `npm run web --silent -- --port ${PREVIEW_PORT}`, env: {API_URL: apiUrl}},
  ];
  return concurrently(commands, {killOthersOn: ['failure', 'success']}).result;
}

async function seedEmptyDatabase(server) {
  const emails = await server.knex('users').pluck('email');
  if (emails.length === 0) {
    console.log('Seeding the test logins and processing the sample videos…');
    await seedDemoData(server);
  } else if (!emails.includes(TEST_LOGINS.pro.email)) {
    console.log('The database has other users, so it has no test logins. Create an account in the app.');
    return;
  }
  const testEmails = Object.values(TEST_LOGINS)
    .map(({email}) => email)
    .filter((email) => emails.length === 0 || emails.includes(email));
  console.log(`Test logins: ${testEmails.join(', ')}; password ${TEST_PASSWORD}`);
}

const remedy = findMissingPrerequisite();
if (remedy) {
  exitWithRemedy(remedy);
}
await prepareSpeechModel();
let isSeeding = true;
const server = await startServer((mail) => {
  const isSeedMail = isSeeding && Object.values(TEST_LOGINS).some(({email}) => email === mail.to);
  if (!isSeedMail) {
    printMail(mail);
  }
});
const bundlersExit = startBundlers(server.url).catch(() => (process.exitCode = 1));
await seedEmptyDatabase(server).catch((error) => console.error(`Seeding failed: ${error.message}`));
isSeeding = false;
console.log(`Preview: ${PREVIEW_ORIGINS[0]}\nAPI: ${server.url}\nMetro: http://${HOST}:${METRO_PORT}`);

await bundlersExit;
await server.close();
