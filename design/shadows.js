export const shadows = { floating: "0 6px 20px rgba(0, 0, 0, 0.22)" };
