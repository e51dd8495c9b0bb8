import Share from 'react-native-share';

/** Opens the system's share sheet. Backing out of it is not a failure. */
export async function shareText(title: string, message: string) {
  await Share.open({ title, subject: title, message, failOnCancel: false });
}
