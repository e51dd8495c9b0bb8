export const moves = {
  closedOn: 'Supply closed on {{date}}',
  owed: {
    label: 'Owed to you',
    message:
      'Your supplier pays this back to you. Call them if you have not heard how.',
  },
  owing: {
    label: 'You owe',
    message:
      'This is paid to your supplier, and not through the app. Call them to arrange it.',
  },
  settled: {
    label: 'Settled',
    message: 'Nothing is owed to you or by you.',
  },
  dueMeaning: '{{due}} is due. Call your supplier to pay it.',
  readOnly:
    'Your records stay here to read. Whoever lives there next cannot see them.',
  removeMeaning:
    'You cannot add a closed supply again, so save any statements that you need first. What is owed does not change.',
  complaint: {
    title: 'That supply has closed',
    message:
      'It takes no new complaint, but you can still follow your earlier ones. For its closing balance, call the helpline.',
  },
  recharge: {
    title: 'This customer has moved out',
    message:
      'You have not been charged. Look the consumer number up again, and check the name before you pay.',
    lookUp: 'Look it up again',
  },
} as const;
