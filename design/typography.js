// Android ignores `fontWeight` for a font loaded at runtime, so each weight is its own family.
export const fonts = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semiBold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
  italic: "Inter_400Regular_Italic",
  boldItalic: "Inter_700Bold_Italic",
  serif: "Fraunces_500Medium",
};

export const typography = {
  hero: { fontFamily: fonts.bold, fontSize: 64, lineHeight: 70, letterSpacing: -2 },
  wordmark: { fontFamily: fonts.serif, fontSize: 42, lineHeight: 50, letterSpacing: -0.8 },
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  heading: { fontFamily: fonts.semiBold, fontSize: 21, lineHeight: 27, letterSpacing: -0.4 },
  quote: { fontFamily: fonts.serif, fontSize: 19, lineHeight: 28 },
  section: { fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 23, letterSpacing: -0.2 },
  cardTitle: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22, letterSpacing: -0.15 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 22 },
  supporting: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  action: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 17 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 17 },
  tab: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 14 },
};
