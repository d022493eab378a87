import { splitNameWords } from '../src/text/names.ts';

export interface FakeFiling {
  date: string;
  category: string;
  /** A Companies House description key, such as `confirmation-statement-with-no-updates`. */
  description: string;
  descriptionValues?: Record<string, string>;
}

export interface FakeCompany {
  companyNumber: string;
  name: string;
  postcode?: string;
  /** A `company_status` value. The default is `active`. */
  status?: string;
  accountsOverdue?: boolean;
  confirmationStatementOverdue?: boolean;
  strikeOffProposed?: boolean;
  incorporationDate?: string;
  previousNames?: string[];
  /** Newest first. The default is the incorporation alone. */
  filings?: FakeFiling[];
}

const DEFAULT_INCORPORATION_DATE = '2012-04-02';

export function buildSearchItem(company: FakeCompany): object {
  return {
    company_number: company.companyNumber,
    company_name: company.name.toUpperCase(),
    company_status: company.status ?? 'active',
    date_of_creation: company.incorporationDate ?? DEFAULT_INCORPORATION_DATE,
    registered_office_address: { postal_code: company.postcode },
  };
}

export function buildProfile(company: FakeCompany): object {
  const filingFlags = {
    accounts: { next_accounts: { overdue: company.accountsOverdue ?? false } },
    confirmation_statement: { overdue: company.confirmationStatementOverdue ?? false },
  };
  return {
    ...buildSearchItem(company),
    ...(company.status === 'dissolved' ? {} : filingFlags),
    company_status_detail: company.strikeOffProposed ? 'active-proposal-to-strike-off' : undefined,
    previous_company_names: company.previousNames?.map((name) => ({ name: name.toUpperCase() })),
  };
}

export function buildFilingItems(company: FakeCompany): object[] {
  const incorporation: FakeFiling = {
    date: company.incorporationDate ?? DEFAULT_INCORPORATION_DATE,
    category: 'incorporation',
    description: 'incorporation-company',
  };
  return (company.filings ?? [incorporation]).map(({ descriptionValues, ...filing }, index) => ({
    ...filing,
    transaction_id: `${company.companyNumber}T${index}`,
    description_values: descriptionValues,
  }));
}

export function matchesSearch(company: FakeCompany, nameWords: string, location?: string): boolean {
  if (location && company.postcode !== location) return false;
  const companyWords = splitNameWords(company.name);
  return splitNameWords(nameWords).every((word) => companyWords.includes(word));
}
