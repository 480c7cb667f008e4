import {act, screen, userEvent} from '@testing-library/react-native';
import {advanceTime, pairGlasses} from '../../../../dev/testing/glassesHelpers';
import {renderApp} from '../../../../dev/testing/renderApp';

const SOP_TARGET = {kind: 'sop'};
const STEP_MS = 500;

/** Advances in steps, because React runs effects only when `act` ends. */
export async function passTime(durationMs) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += STEP_MS) {
    await act(() => advanceTime(STEP_MS));
  }
}

/** Presses the control, then lets the simulated glasses answer. */
export async function pressControl(name, {role = 'button', waitMs = 2_000} = {}) {
  await userEvent.setup().press(screen.getByRole(role, {name}));
  await passTime(waitMs);
}

/** Renders the app on fake timers with paired glasses, runs `prepareGlasses(context)` and opens route `name`. */
export async function renderWithGlasses(name, {target = SOP_TARGET, prepareGlasses, ...options} = {}) {
  const context = await renderApp(options);
  await act(async () => {
    await pairGlasses(context.services.glasses);
    prepareGlasses?.(context);
  });
  await act(async () => context.navigation.navigate(name, {target}));
  await passTime(2_000);
  return context;
}
