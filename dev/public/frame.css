.desk {
  flex: 1;
  display: flex;
  gap: 48px;
  align-items: center;
  justify-content: center;
  background: #e7e3f3;
  color: #1f1633;
  font:
    14px/1.4 system-ui,
    sans-serif;
}
.phone {
  width: 390px;
  height: min(844px, 92vh);
  border: 10px solid #1f1633;
  border-radius: 46px;
  box-shadow: 0 24px 60px rgb(31 22 51 / 25%);
}
.panel {
  width: 320px;
  max-height: 88vh;
  overflow-y: auto;
  display: grid;
  gap: 10px;
  padding: 24px;
  border-radius: 26px;
  background: #fff;
}
.panel h1,
.panel h2,
.panel p {
  margin: 0;
}
.panel h2 {
  margin-top: 8px;
  font-size: 15px;
}
.panel p {
  color: #6b5e82;
}
.panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
}
.panel :is(select, input, button) {
  min-width: 140px;
  padding: 8px 10px;
  border: 1px solid #eadcfb;
  border-radius: 12px;
  background: #fbfaff;
  color: inherit;
  font: inherit;
  box-sizing: border-box;
}
.panel button {
  background: #f3e8ff;
  color: #5b21b6;
  font-weight: 700;
  cursor: pointer;
}
.message {
  margin: auto;
  padding: 32px;
  font:
    16px/1.5 system-ui,
    sans-serif;
  text-align: center;
  color: #6b5e82;
}
