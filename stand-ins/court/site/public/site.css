body {
  margin: 16px;
  background: white;
  font: 16px/1.4 sans-serif;
}
button,
input {
  box-sizing: border-box;
  min-height: 44px;
  font: inherit;
}
h1 {
  font-size: 20px;
}
fieldset {
  min-width: 0;
  margin: 0 0 16px;
  padding: 0;
  border: 0;
}
.digits {
  width: 100%;
}
.digits input {
  width: calc(100% / 9);
  padding: 0;
  text-align: center;
  appearance: textfield;
}
.digits input::-webkit-inner-spin-button {
  appearance: none;
}
#btn_submit {
  margin-top: 16px;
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
  height: 110px;
  border: 0;
}
