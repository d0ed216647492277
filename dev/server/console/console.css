body {
  max-width: 1280px;
  margin: auto;
  padding: 24px;
  background: #fff8f6;
  color: #111827;
  font:
    14px / 1.45 system-ui,
    sans-serif;
}
header {
  display: flex;
  align-items: center;
  justify-content: space-between;
}
main {
  display: grid;
  grid-template-columns: minmax(0, 2fr) minmax(0, 1fr);
  gap: 16px;
}
@media (max-width: 900px) {
  main {
    display: block;
  }
}
section {
  margin-top: 16px;
  padding: 20px;
  border: 1px solid #f1e8e4;
  border-radius: 24px;
  background: #fff;
}
h1,
p {
  margin: 0;
}
h2 {
  margin: 0 0 8px;
  font-size: 16px;
}
small {
  display: block;
  color: #6b7280;
}
p,
small {
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}
img {
  max-width: 160px;
  margin: 4px 4px 0 0;
  border-radius: 12px;
}
button,
input,
select {
  max-width: 100%;
  padding: 6px 12px;
  border: 1px solid #d1d5db;
  border-radius: 12px;
  background: #fff;
  color: inherit;
  font: inherit;
  accent-color: #c9353b;
}
button,
summary {
  cursor: pointer;
}
button[type="submit"] {
  border-color: #c9353b;
  background: #c9353b;
  color: #fff;
  font-weight: 600;
}
form {
  display: flex;
  gap: 8px;
  margin-top: 12px;
}
form[hidden] {
  display: none;
}
form input {
  flex: 1;
  min-width: 0;
}
.overline {
  color: #c9353b;
  font-size: 11px;
  font-weight: 700;
  text-transform: uppercase;
}
.controls {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  margin-top: 4px;
}
.row {
  padding: 10px 0;
  border-top: 1px solid #f1e8e4;
}
#error {
  position: sticky;
  top: 8px;
  padding: 12px;
  border-radius: 16px;
  background: #fee2e2;
  color: #b91c1c;
}
