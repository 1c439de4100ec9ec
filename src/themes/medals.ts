/** Gold, silver and bronze, which are the same in every theme. */
export const medalPalette = { backgrounds: ['#FFD666', '#D5DBE3', '#F0BE96'], text: '#191D31' };
