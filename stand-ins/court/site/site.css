body {
  margin: 16px;
  font: 16px/1.4 sans-serif;
}
button,
input {
  box-sizing: border-box;
  min-height: 44px;
  font: inherit;
}
.react-code-input {
  display: flex;
  gap: 2px;
}
.react-code-input input {
  width: 100%;
  min-width: 0;
  text-align: center;
}
[class$='-container'] {
  margin-block: 16px;
}
[class$='-control'] input {
  width: 100%;
}
[class$='-menu'] {
  max-height: 180px;
  overflow: auto;
  border: 1px solid;
}
[class$='-option'] {
  padding: 10px;
}
.ReactModal__Overlay {
  position: fixed;
  inset: 0;
  padding: 20vh 16px;
  background: #000a;
}
.ReactModal__Content {
  padding: 16px;
  background: white;
}
iframe {
  width: 100%;
  height: 90px;
  margin-top: 16px;
  border: 0;
}
