import cors from 'cors';
import express from 'express';
import { page } from './page.js';

const STATES = { active: 'Active', grace: 'Grace', expired: 'Expired', failed: 'Failed' };
const CHECKOUTS = { succeed: 'Succeed', cancel: 'Be cancelled', decline: 'Be declined' };

const choices = (action, labels, current) => `<form method="post" action="${action}">
  ${Object.entries(labels)
    .map(
      ([value, label]) =>
        `<button name="choice" value="${value}" ${value === current ? 'disabled' : ''}>${label}</button>`,
    )
    .join(' ')}
</form>`;

const purchaseCard = ({ id, plan_id: plan, state, expires_at: until }) => `<article>
  <h2>${plan}: ${state} until ${until.toLocaleString()}</h2>
  <p>Receipt ${id}</p>
  ${choices(`/purchases/${id}`, STATES, state)}
</article>`;

const storePage = (purchases, checkout) =>
  page(
    'Sandbox store',
    `<p>Move a purchase, then reopen the app or restore purchases to see the change.</p>
     <article><h2>New purchases will</h2>${choices('/checkout', CHECKOUTS, checkout)}</article>
     ${purchases.map(purchaseCard).join('') || '<p>Nothing has been bought yet.</p>'}`,
  );

/** The sandbox store's counter, which the app's Billing stand-in calls, and its control page. */
export function createStoreApp(store) {
  let checkout = 'succeed';
  return express()
    .use(cors(), express.json(), express.urlencoded())
    .get('/plans', (req, res) => res.json(store.plans))
    .get('/shoppers/:shopper/purchases', async (req, res) => {
      const purchases = await store.list({ shopper: req.params.shopper });
      res.json(purchases.map(({ id, state }) => ({ receipt: id, status: state })));
    })
    .post('/shoppers/:shopper/purchases', async (req, res) => {
      const order = { ...req.body, shopper: req.params.shopper };
      res.json({ checkout, ...(checkout === 'succeed' && (await store.buy(order))) });
    })
    .get('/', async (req, res) => res.send(storePage(await store.list(), checkout)))
    .post('/checkout', (req, res) => {
      checkout = req.body.choice;
      res.redirect(303, '/');
    })
    .post('/purchases/:id', async (req, res) => {
      await store.move(req.params.id, req.body.choice);
      res.redirect(303, '/');
    });
}
