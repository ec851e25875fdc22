/** Each tone pairs a text colour with the tint that it is readable on. */
export const tones = {
  neutral: { color: 'muted', tint: 'neutralTint', tintClassName: 'bg-neutral-tint' },
  accent: { color: 'accent', tint: 'accentTint', tintClassName: 'bg-accent-tint' },
  success: { color: 'success', tint: 'successTint', tintClassName: 'bg-success-tint' },
  info: { color: 'info', tint: 'infoTint', tintClassName: 'bg-info-tint' },
  warning: { color: 'warning', tint: 'warningTint', tintClassName: 'bg-warning-tint' },
  danger: { color: 'danger', tint: 'dangerTint', tintClassName: 'bg-danger-tint' },
} as const;

export type Tone = keyof typeof tones;
