export async function getHealth(req, res) {
  res.set('Cache-Control', 'no-store');
  try {
    await req.app.locals.db.raw('select 1');
    res.json({ status: 'ok', database: 'up' });
  } catch (error) {
    req.app.locals.logger.error({ err: error }, 'database_unavailable');
    res.status(503).json({ status: 'unavailable', database: 'down' });
  }
}
