import express from 'express';
import { page } from './page.js';

const HOME = `<p>This page stands in for the school’s website.</p>
<article>
  <h2>Albanian with a teacher</h2>
  <p>Classes for every level, and lessons of your own on video.</p>
  <a href="/booking">Book a 1:1 lesson</a>
</article>`;

const BOOKING = `<p>This page stands in for the school’s booking page, and books nothing.</p>
<article>
  <h2>One lesson on video</h2>
  <p>Practise speaking with the teacher, at your own level.</p>
  <a href="/">Back to the school</a>
</article>`;

/** Stands in for the school's website at /, and for its booking page at /booking. */
export const createSchoolApp = () =>
  express()
    .get('/', (req, res) => res.send(page('The school', HOME)))
    .get('/booking', (req, res) => res.send(page('Book a 1:1 lesson', BOOKING)));
