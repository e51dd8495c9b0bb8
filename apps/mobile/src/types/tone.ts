export type Tone = 'good' | 'caution' | 'problem' | 'notice' | 'neutral';
