import {chromium} from '@playwright/test';
import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ?? EXECUTABLE_NAMES.map((name) => which.sync(name, {nothrow: true})).find(Boolean);
  if (!executablePath) {
    throw new Error(`none of ${EXECUTABLE_NAMES.join(', ')} is on PATH: install Chromium or set CHROMIUM_PATH`);
  }
  return executablePath;
}

export function launchBrowser(extraArguments = []) {
  return chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-quic', '--disable-gpu', ...extraArguments],
  });
}
