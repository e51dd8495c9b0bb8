import { QueryClientProvider } from '@tanstack/react-query';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { Router } from 'wouter';
import { useHashLocation } from 'wouter/use-hash-location';
import { cache } from './networking/cache';
import { Desk } from './routes/Desk';
import './theme/index.css';

createRoot(document.getElementById('desk') ?? document.body).render(
  <StrictMode>
    <QueryClientProvider client={cache}>
      {/* What follows the # reaches no proxy's log, and it can hold a caller's number. */}
      <Router hook={useHashLocation}>
        <Desk />
      </Router>
    </QueryClientProvider>
  </StrictMode>,
);
