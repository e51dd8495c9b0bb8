export const quickPay = {
  welcome: {
    headline: 'Keep the flame on',
    lead: 'Top up any prepaid meter in half a minute, and watch the credit arrive.',
    quickPay: 'Quick Pay',
    quickPayHint: 'No account needed, only the consumer number.',
    signIn: 'Sign in',
    leak: 'Smell gas? Get help now',
    lightTheme: 'Switch to light theme',
    darkTheme: 'Switch to dark theme',
  },
} as const;
