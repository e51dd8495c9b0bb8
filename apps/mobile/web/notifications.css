.notification-tray {
  position: fixed;
  inset: 8px 8px auto;
  z-index: 1;
}

.notification-tray button {
  display: grid;
  gap: 2px;
  width: 100%;
  max-width: 420px;
  margin: 0 auto;
  padding: 12px 16px;
  border: 0;
  border-radius: 20px;
  background: #e5e7eb;
  box-shadow: 0 8px 24px rgb(0 0 0 / 30%);
  color: #111827;
  font:
    14px/1.35 system-ui,
    'Poppins-Regular',
    sans-serif;
  text-align: left;
  overflow-wrap: anywhere;
  cursor: pointer;
}
