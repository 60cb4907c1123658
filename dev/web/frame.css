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
  width: 320px;
  max-height: calc(100vh - 32px);
  overflow: auto;
}
section {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  padding: 12px;
  border-radius: 12px;
  background: #fff;
}
h1,
h2,
p {
  width: 100%;
  margin: 0;
  overflow-wrap: anywhere;
}
button {
  padding: 5px 10px;
  border: 1px solid #e0e0e0;
  border-radius: 8px;
  background: #f6f6f6;
  color: inherit;
  font: inherit;
  font-size: 13px;
  text-align: left;
  cursor: pointer;
}
button:hover {
  border-color: #f7941e;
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
