import {ApiError} from '../../base/errors.js';

const FREE_SOP_LIMIT = 5;

/** @returns {number|null} Null when there is no limit. */
export function getSopLimit(plan) {
  return plan === 'pro' ? null : FREE_SOP_LIMIT;
}

export function canAssess(plan) {
  return plan === 'pro';
}

export function requireProPlan(plan) {
  if (!canAssess(plan)) {
    throw new ApiError('pro_plan_required', `assessments and scoring need plan "pro", not "${plan}"`);
  }
}
