body {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 32px;
  min-height: 100vh;
  margin: 0;
  background: #e6e7eb;
  color: #2b2b2b;
  font:
    14px/1.4 system-ui,
    sans-serif;
}
iframe {
  width: 390px;
  height: min(844px, 100vh - 32px);
  border: 0;
  border-radius: 28px;
  background: #fff;
  box-shadow: 0 8px 32px #0003;
}
aside {
  display: grid;
  gap: 12px;
  width: 280px;
  max-height: calc(100vh - 32px);
  overflow: auto;
}
section {
  display: grid;
  gap: 8px;
  padding: 12px;
  border-radius: 12px;
  background: #fff;
}
h1,
h2,
p {
  margin: 0;
}
h2 {
  font-size: 14px;
}
a {
  color: #8a4700;
}
@media (max-width: 500px) {
  iframe {
    width: 100vw;
    height: 100dvh;
    border-radius: 0;
  }
}
