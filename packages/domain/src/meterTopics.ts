/** Carries a 19-byte command to one meter. */
export const commandTopic = (serial: string) => `meters/${serial}/command`;

/** Carries settings and requests for the log, which a meter that knows neither is spared. */
export const managementTopic = (serial: string) =>
  `meters/${serial}/management`;

/** Carries a command followed by its 51-byte report; "+" stands for every meter. */
export const reportTopic = (serial: string) => `meters/${serial}/report`;

export const serialOfTopic = (topic: string) => topic.split('/')[1] ?? '';
