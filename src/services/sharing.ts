import { Share } from 'react-native';

export type Sharing = {
  /** Rejects when the sheet cannot open. No platform tells reliably whether the text was sent. */
  shareText(text: string): Promise<unknown>;
};

export const systemSharing: Sharing = { shareText: (message) => Share.share({ message }) };
