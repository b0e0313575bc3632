@import '@fontsource/roboto/400.css';
@import '@fontsource/roboto/500.css';
@import '@fontsource/roboto/600.css';
@import '@fontsource/roboto/700.css';
@import '@fontsource/roboto/800.css';

@font-face {
  font-family: Ionicons;
  font-display: block;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

:root {
  --brand: #0b6a8f;
  --brand-tint: #e6f3f8;
  --text: #0f172a;
  --soft-text: #475569;
  --page: #f8fafc;
  --card: #ffffff;
  --border: #e2e8f0;
  --strong-border: #cbd5e1;
  --good: #166534;
  --good-tint: #dcfce7;
  --warning: #92400e;
  --warning-tint: #fef3c7;
  --bad: #b91c1c;
  --bad-tint: #fee2e2;
}

body {
  margin: 0;
  color: var(--text);
  font-family: Roboto, sans-serif;
  -webkit-font-smoothing: antialiased;
}

.icon::before {
  content: attr(data-glyph);
  display: block;
  font: 400 1.2em / 1 Ionicons;
}
