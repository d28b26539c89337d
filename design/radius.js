export const radius = { sm: 8, md: 12, lg: 16, xl: 20, sheet: 28, pill: 999 };
