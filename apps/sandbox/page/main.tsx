import { createRoot } from 'react-dom/client';
import { DemoPage } from './DemoPage';
import './styles/theme.css';
import './styles/layout.css';
import './styles/parts.css';
import './styles/meters.css';

const root = document.getElementById('root');
if (root) createRoot(root).render(<DemoPage />);
