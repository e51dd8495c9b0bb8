@import './base.css';
@import './layout.css';
@import './controls.css';
@import './parts.css';
@import './screens.css';
