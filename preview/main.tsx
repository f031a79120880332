// The browser entry: the app over the browser's services or, at /?standins, over the stand-ins.
import React from 'react';
import { createRoot } from 'react-dom/client';
import { App } from '../App';
import { deviceServices } from '../src/services';
import { createJournalApp } from '../src/store/create';
import { withStandIns } from '../standins';
import { StandInBanner } from './StandInBanner';

const query = new URLSearchParams(window.location.search);
const standIns = query.has('standins')
  ? withStandIns(deviceServices, query)
  : undefined;
const app = standIns?.app ?? createJournalApp(deviceServices);
Object.assign(window, { standIns });

createRoot(document.getElementById('root') as HTMLElement).render(
  <>
    {standIns && <StandInBanner speech={standIns.speech} />}
    <App {...app} />
  </>,
);
