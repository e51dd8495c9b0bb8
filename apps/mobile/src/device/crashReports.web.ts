/** The preview sends nothing anywhere: a crash goes to the browser's console. */
export const startCrashReports = () => {};
export const nameCrashAccount = () => {};
export const reportCrash = (error: unknown) => console.error(error);
