export const space = { hair: 2, tight: 4, snug: 8, inner: 12, gutter: 16, wide: 24, vast: 48 };

export const radius = { swatch: 3, inner: 10, card: 12, sheet: 16, pill: 999 };

export const size = {
  target: 44,
  settingsRow: 48,
  button: 50,
  header: 52,
  inputRow: 54,
  icon: 22,
  column: 640,
};

export const fonts = { regular: 'Inter_400Regular', strong: 'Inter_600SemiBold' };

export const typeScale = {
  headline: 46,
  pinned: 30,
  display: 24,
  title: 17,
  label: 16,
  body: 15,
  note: 13,
  tab: 11,
};

export const lightPalette = {
  page: '#F2F2F7',
  card: '#FFFFFF',
  /** Tracks, search boxes and other sunken shapes. */
  well: '#E9E9EE',
  thumb: '#FFFFFF',
  divider: '#D4D4D8',
  backdrop: 'rgba(0, 0, 0, 0.4)',
  shadow: '0 4px 16px rgba(0, 0, 0, 0.2)',
  text: '#000000',
  secondary: '#66666B',
  onFill: '#FFFFFF',
  action: '#0062CC',
  danger: '#D70015',
  warning: '#A85200',
  fill: { action: '#0062CC', danger: '#D70015' },
  tone: { price: '#0062CC', profit: '#1B7A34', loss: '#D70015', even: '#66666B' },
  tint: { price: '#E3EFFD', profit: '#E7F8EB', loss: '#FFEEED', even: '#EDEDF0', warning: '#FFF3E0' },
  swatch: {
    cost: '#FF3B30',
    shipping: '#FF6F61',
    packaging: '#FF9E93',
    advertising: '#FFC4BC',
    other: '#B99A96',
    fees: '#FF9500',
    platform: '#FF9500',
    payment: '#FFBE55',
    delivery: '#C97600',
    tax: '#5856D6',
    profit: '#34C759',
    net: '#007AFF',
    shortfall: '#A50010',
    materials: '#FF3B30',
    supplies: '#FF9E93',
    labour: '#A8322A',
    line1: '#C4281F',
    line2: '#FF3B30',
    line3: '#FF7D70',
    line4: '#FFABA1',
    line5: '#FFD2CC',
    marginType: '#1F9D44',
    costType: '#FF3B30',
    deliveryType: '#E07C00',
    targetType: '#007AFF',
    discountType: '#AF52DE',
    vatType: '#5856D6',
  },
};

export type Palette = typeof lightPalette;

export const darkPalette: Palette = {
  ...lightPalette,
  page: '#000000',
  card: '#1C1C1E',
  well: '#2C2C2E',
  thumb: '#5A5A5F',
  divider: '#38383A',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  text: '#FFFFFF',
  secondary: '#A1A1A8',
  action: '#0A84FF',
  danger: '#FF453A',
  warning: '#FF9F0A',
  tone: { price: '#0A84FF', profit: '#30D158', loss: '#FF453A', even: '#A1A1A8' },
  tint: { price: '#041A36', profit: '#10301A', loss: '#36100E', even: '#2C2C2E', warning: '#33230A' },
  swatch: {
    ...lightPalette.swatch,
    cost: '#FF453A',
    materials: '#FF453A',
    fees: '#FF9F0A',
    platform: '#FF9F0A',
    tax: '#7D7BEA',
    profit: '#30D158',
    net: '#0A84FF',
    shortfall: '#FF2D55',
  },
};

/** Dark sheets and toasts stand one step above the page, so their text steps up too. */
export const raisedDarkPalette: Palette = {
  ...darkPalette,
  page: '#1C1C1E',
  card: '#2C2C2E',
  well: '#3A3A3C',
  thumb: '#636366',
  divider: '#48484A',
  secondary: '#AEAEB4',
  action: '#52A5FF',
  danger: '#FF7069',
  tone: { ...darkPalette.tone, price: '#52A5FF', loss: '#FF7069', even: '#AEAEB4' },
  tint: { ...darkPalette.tint, price: '#12304F' },
};
