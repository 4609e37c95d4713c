export { createStore } from './createStore';
export * from './hooks';
export * from './selectors';
export {
  entitlementReceived,
  selectEntitlement,
  selectSessionExpired,
  selectUser,
  sessionExpired,
  userChanged,
} from './slices/account';
export { discardPausedLesson, pauseLesson, selectPausedLesson } from './slices/pausedLessons';
export { retrySave, selectLastResult, selectSaveFailed } from './slices/runtime';
export { changeSettings, selectSettings } from './slices/settings';
export * from './thunks/account';
export { tick } from './thunks/clock';
export * from './thunks/exchange';
export * from './thunks/profile';
export * from './thunks/shop';
export * from './thunks/study';
