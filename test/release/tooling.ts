/** A file of ours that is not meant to ship. */
export const TOOLING_PATH = /^(?!.*node_modules\/)(.*\/)?(dev|e2e|eval|test|__tests__)\//;

/** Text that only the stand-ins, their routes and the test logins hold. */
export const TOOLING_TRACE =
  /forelookDev|forelook-dev|@forelook\.example|\/dev\/(store|identity|inbox)/g;
