/* The app's type and colours, for the desk and the demo's page. */
@font-face {
  font-family: Poppins;
  font-weight: 400;
  font-display: swap;
  src: url('../src/assets/fonts/Poppins-Regular.ttf');
}
@font-face {
  font-family: Poppins;
  font-weight: 500;
  font-display: swap;
  src: url('../src/assets/fonts/Poppins-Medium.ttf');
}
@font-face {
  font-family: Poppins;
  font-weight: 600;
  font-display: swap;
  src: url('../src/assets/fonts/Poppins-SemiBold.ttf');
}

:root {
  color-scheme: light dark;
  --page: light-dark(#fafafa, #0a0e1a);
  --panel: light-dark(#fff, #111827);
  --well: light-dark(#f4f5f7, #171f2e);
  --ink: light-dark(#111827, #fafafa);
  --ink-soft: light-dark(#4b5563, #9ca3af);
  --rule: light-dark(#1118270f, #ffffff0f);
  --outline: light-dark(#e5e7eb, #374151);
  --edge: light-dark(#e5e7eb, #1f2937);
  --stroke: #6b7280;
  --accent: light-dark(#10b981, #34d399);
  --accent-ink: light-dark(#047857, #34d399);
  --accent-wash: light-dark(#10b9811a, #34d3991a);
  --on-accent: #0a0e1a;
  --problem-ink: light-dark(#b91c1c, #f87171);
}
