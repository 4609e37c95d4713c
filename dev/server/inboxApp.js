import escape from 'escape-html';
import express from 'express';
import { page } from './page.js';

const EMPTY = '<p>No mail yet. Ask for a sign-in code in the app, then reload this page.</p>';

const letter = ({ to, subject, text, at }) => `<article>
  <h2>${escape(subject)}</h2>
  <p>To ${escape(to)} at ${at.toLocaleTimeString()}</p>
  <pre>${escape(text)}</pre>
</article>`;

/** Shows the mail catcher's messages: as a page at /, and as JSON at /messages. */
export const createInboxApp = (messages) =>
  express()
    .get('/', (req, res) => res.send(page('Inbox', messages.map(letter).join('') || EMPTY)))
    .get('/messages', (req, res) => res.json(messages));
