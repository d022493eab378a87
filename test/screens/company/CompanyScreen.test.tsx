import { screen } from '@testing-library/react-native';

import type { CompanyStatus, Filing } from '../../../src/api/types';
import { buildCompany, buildSnapshot } from '../../support/builders';
import { createProblem, type RouteHandler } from '../../support/fakeHttpServer';
import { openResult } from '../../support/openResult';
import { pressControl } from '../../support/renderApp';

const ACCOUNTS: Filing = {
  id: '1',
  date: '2026-09-30',
  description: 'Micro-entity accounts',
  category: 'Accounts',
};
const INCORPORATION: Filing = {
  id: '2',
  date: '2015-12-01',
  description: 'Company formed',
  category: 'Incorporation',
};

/** Serves one filing a page. */
function serveFilings(filings: Filing[]): RouteHandler {
  return ({ params }) => {
    const page = Number(params.page);
    return {
      status: 200,
      body: {
        filings: filings.slice(page - 1, page),
        totalCount: filings.length,
        hasMore: page < filings.length,
      },
    };
  };
}

async function openCompany(handler: RouteHandler, overrides: Partial<CompanyStatus> = {}) {
  const { backend } = await openResult(buildSnapshot({ company: buildCompany(overrides) }));
  backend.setHandler('GET /companies', handler);
  await pressControl('Company');
  return backend;
}

it('shows the company number and every status flag', async () => {
  await openCompany(serveFilings([]), {
    strikeOffProposed: true,
    overdueFilings: true,
    accountsOverdue: true,
  });

  expect(screen.getByText('09900412')).toBeOnTheScreen();
  expect(screen.getByText('Proposal to strike off')).toBeOnTheScreen();
  expect(screen.getByText('Accounts overdue')).toBeOnTheScreen();
});

it('shows both names when the company’s differs from the holder’s', async () => {
  await openCompany(serveFilings([]), { name: 'TOLVANE LTD', nameDiffers: true });

  expect(screen.getByText(/held by Marlow Vale Skips Ltd.*TOLVANE LTD/)).toBeOnTheScreen();
});

it('lists the filings of every page', async () => {
  await openCompany(serveFilings([ACCOUNTS, INCORPORATION]));

  expect(await screen.findByText(INCORPORATION.description)).toBeOnTheScreen();
  expect(screen.getByText(ACCOUNTS.description)).toBeOnTheScreen();
});

it('says when there are no filings', async () => {
  await openCompany(serveFilings([]));

  expect(screen.getByText('Companies House lists no filings')).toBeOnTheScreen();
});

it('loads the filings after a retry', async () => {
  const backend = await openCompany(() => createProblem(503));
  backend.setHandler('GET /companies', serveFilings([ACCOUNTS]));

  await pressControl('Retry');

  expect(screen.getByText(ACCOUNTS.description)).toBeOnTheScreen();
});

it('keeps the first page when the second fails', async () => {
  const servePage = serveFilings([ACCOUNTS, INCORPORATION]);

  await openCompany((request) =>
    request.params.page === 1 ? servePage(request) : createProblem(503),
  );

  expect(await screen.findByText('This list may be incomplete.')).toBeOnTheScreen();
  expect(screen.getByText(ACCOUNTS.description)).toBeOnTheScreen();
});
