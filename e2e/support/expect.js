import {expect as baseExpect} from '@playwright/test';

/** A limit for conditions that wait on video processing, not a measure of speed. */
export const WAIT_TIMEOUT_MS = 120_000;

export const expect = baseExpect.configure({timeout: WAIT_TIMEOUT_MS});
