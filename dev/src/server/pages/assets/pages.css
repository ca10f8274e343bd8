* {
  box-sizing: border-box;
  margin: 0;
}
body {
  max-width: 1320px;
  margin: auto;
  padding: 24px 20px;
  background: #f9f8f7;
  color: #17140f;
  font:
    15px/1.5 'Pretendard Variable',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
h1 {
  flex: 1 0 auto;
  font-size: 24px;
}
h2 {
  font-size: 18px;
}
dt,
.muted {
  color: #796d5b;
  font-size: 13px;
}
.figure {
  font-size: 32px;
  font-weight: 700;
}
.centred {
  text-align: center;
}
.letter {
  margin-top: 8px;
  white-space: pre-wrap;
}

.narrow {
  max-width: 400px;
  margin: 24px auto;
}
.stack {
  display: grid;
  gap: 12px;
  align-content: start;
}
.wrap {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  align-items: center;
}
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(340px, 100%), 1fr));
  gap: 12px;
  margin-top: 20px;
  > [role='alert'] {
    grid-column: 1 / -1;
  }
}
.card {
  padding: 20px;
  border: 1px solid #e5e2de;
  border-radius: 18px;
  background: #fff;
}
.inset {
  padding: 12px;
  border-radius: 14px;
  background: #efeeeb;
  color: #473e31;
}
.total {
  display: grid;
  flex: 1;
  font-size: 13px;
  text-transform: capitalize;
  white-space: nowrap;
}
.row {
  display: flex;
  gap: 12px;
  align-items: center;
  justify-content: space-between;
}
.row,
details {
  padding: 10px 0;
  border-top: 1px solid #e5e2de;
}
summary {
  display: block;
  cursor: pointer;
}
.tag {
  flex: none;
  padding: 2px 10px;
  border-radius: 10px;
  background: #efeeeb;
  font-size: 13px;
  text-transform: capitalize;
}
.paid {
  background: #e6f0e9;
  color: #1f6b4a;
}
.declined {
  background: #f9ebec;
  color: #a31b2f;
}

input {
  height: 52px;
  padding: 0 16px;
  border: 1px solid #796d5b;
  border-radius: 14px;
  font: inherit;
  font-size: 16px;
}
button,
.button {
  display: flex;
  flex: none;
  align-items: center;
  justify-content: center;
  min-height: 44px;
  padding: 0 16px;
  border: 1px solid #e5e2de;
  border-radius: 99px;
  background: #fff;
  color: inherit;
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;
  cursor: pointer;
  &:active,
  &[aria-busy] {
    opacity: 0.5;
  }
  &.large {
    min-height: 52px;
  }
  &.primary {
    border: 0;
    background: #f39120;
  }
  &.plain {
    border: 0;
    background: none;
  }
}
button[role='switch'] {
  justify-content: space-between;
  gap: 12px;
  width: 100%;
  padding: 0;
  border: 0;
  border-radius: 0;
  font-weight: 400;
  text-align: left;
  white-space: normal;
  &::after {
    content: '';
    flex: none;
    width: 40px;
    height: 24px;
    border-radius: 12px;
    background: radial-gradient(circle at 12px, #fff 9px, #cfc9c0 10px);
  }
  &[aria-checked='true']::after {
    background: radial-gradient(circle at 28px, #fff 9px, #a31b2f 10px);
  }
}
