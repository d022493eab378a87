import { uniqBy } from 'es-toolkit/array';

import type { Carrier, CheckSnapshot, EnforcementAction } from '../../api/types';
import type { Signal } from '../assessment';
import { formatAddress } from '../carriers';
import { getSnapshotCompany } from '../companies';
import { formatDate } from '../dates';
import {
  ENFORCEMENT_COVERAGE,
  formatFine,
  getEnforcementTypeLabel,
  MATCH_BASIS_LABELS,
} from '../enforcement';
import { NATION_DETAILS } from '../nations';
import { describeSnapshotAge } from '../snapshotAge';
import { listRegisterSources, listSnapshotSources, usesEnvironmentAgencyData } from '../sources';
import { joinParts } from '../text';
import type { ExportedCheck } from './exportedCheck';
import { html, type Html } from './html';
import {
  formatUkTime,
  renderFacts,
  renderFactSection,
  renderHeadline,
  renderNotice,
  renderStatus,
  type Fact,
} from './layout';

export function renderRegistrationLine({ regNumber, nation }: Carrier): Html {
  return html`<span class="number">${regNumber}</span> · ${NATION_DETAILS[nation].name}`;
}

export function renderSignals(signals: readonly Signal[]): Html {
  return renderFacts(
    signals.map(({ label, tone, title, detail }) => ({
      label,
      value: renderStatus({ tone, label: title }, detail),
    })),
  );
}

/** Who the carrier is, the headline, and whatever qualifies it. `instant` is when it applied. */
export function renderCheckSummary(
  { carrier, snapshot, assessment }: ExportedCheck,
  instant: Date | string,
): Html {
  const ageNotice = describeSnapshotAge(snapshot, instant);
  return html`<h2 class="name">${carrier.name}</h2>
    ${carrier.tradingName && html`<p><strong>Trading as ${carrier.tradingName}</strong></p>`}
    <p class="secondary">${formatAddress(carrier)}</p>
    <p class="secondary">${renderRegistrationLine(carrier)}</p>
    ${renderHeadline(assessment.headline)} ${ageNotice && renderNotice(ageNotice)}
    ${assessment.notices.length > 0 && renderNotice(assessment.notices.join(' '))}`;
}

function renderAction(action: EnforcementAction): Html {
  return html`<tr>
    <td>
      <strong>${getEnforcementTypeLabel(action.type)}</strong>
      <p>${formatDate(action.date)}</p>
    </td>
    <td>
      ${action.offence.split('\n').map((offence) => html`<p>${offence}</p>`)}
      <p class="secondary small">
        ${joinParts([
          ...action.legislation.split('\n'),
          action.matchBasis && MATCH_BASIS_LABELS[action.matchBasis],
        ])}
      </p>
    </td>
    <td>${formatFine(action.fineGbpPence)}</td>
  </tr>`;
}

function renderActions(actions: readonly EnforcementAction[]): Html {
  return html`<h2>Enforcement actions in England</h2>
    <table>
      <thead>
        <tr>
          <th class="action-type">Action</th>
          <th>Offence and legislation</th>
          <th class="action-fine">Fine</th>
        </tr>
      </thead>
      <tbody>
        ${actions.map(renderAction)}
      </tbody>
    </table>`;
}

function listCheckFacts(snapshot: CheckSnapshot | null, query: string | null): Fact[] {
  const company = snapshot && getSnapshotCompany(snapshot);
  return [
    { label: 'Checked', value: snapshot ? formatUkTime(snapshot.takenAt) : 'Not completed' },
    { label: 'Searched for', value: query === null ? 'Opened without a search' : `“${query}”` },
    ...(company
      ? [{ label: 'Company', value: joinParts([company.name, company.companyNumber]) }]
      : []),
  ];
}

/** All four registers, then the other sources that this check used. */
function listAllSources(snapshot: CheckSnapshot): Fact[] {
  return uniqBy(
    [...listRegisterSources(snapshot), ...listSnapshotSources(snapshot)],
    ({ label }) => label,
  );
}

/** The five signals, the linked enforcement actions and where they came from. */
export function renderCheckEvidence(
  { snapshot, assessment }: ExportedCheck,
  signalsHeading: string,
  query: string | null,
): Html {
  const actions = snapshot?.enforcement ?? [];
  const hasEnforcementSource = snapshot !== null && usesEnvironmentAgencyData(snapshot);
  return html`<h2>${signalsHeading}</h2>
    ${renderSignals(assessment.signals)} ${actions.length > 0 && renderActions(actions)}
    ${hasEnforcementSource && html`<p class="caption secondary small">Enforcement: ${ENFORCEMENT_COVERAGE}</p>`}
    <div class="columns unbroken">
      ${renderFactSection('The check', listCheckFacts(snapshot, query))}
      ${snapshot && renderFactSection('Source dates', listAllSources(snapshot))}
    </div>`;
}
