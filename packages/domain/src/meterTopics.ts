/** Carries a 19-byte command to one meter. */
export const commandTopic = (serial: string) => `meters/${serial}/command`;

/** Carries a command followed by its 51-byte report; "+" stands for every meter. */
export const reportTopic = (serial: string) => `meters/${serial}/report`;

export const serialOfTopic = (topic: string) => topic.split('/')[1] ?? '';
