import { useState } from 'react';
import { companyDetailsSchema, ratesSchema, supplyPortsSchema } from '#domain/schemas/companyDetails.js';
import { useAppForm } from '../offline/useAppForm';
import { useRecord } from '../query/useRecord';
import { companyService } from '../services/companyService';
import { updateProfile } from '../session/session';
import { useSessionRecord } from './sessionRecord';

/** The user's own company, with its `currency`, `rates`, `ratesSetOn` and `supplyPorts`. It needs no link. */
export const useCompany = () => useSessionRecord('company');

export const useTimeZones = () => useRecord(companyService.listTimeZones()).data?.timeZones ?? [];

// Sending only these leaves alone what a colleague has changed meanwhile.
const changesTo = (before, after) =>
  Object.fromEntries(
    Object.entries(after).filter(([name, value]) => String(value ?? '') !== String(before[name] ?? '')),
  );

const showingCompany = (onDone) => (outcome) => {
  if (outcome.answer) updateProfile({ company: outcome.answer.company });
  onDone(outcome);
};

export function useCompanyForm(onDone) {
  const [company] = useState(useCompany());
  return useAppForm({
    schema: companyDetailsSchema,
    defaultValues: Object.fromEntries(
      Object.keys(companyDetailsSchema.shape).map((name) => [name, company[name] ?? '']),
    ),
    write: (details) => companyService.changeDetails(company, changesTo(company, details)),
    onDone: showingCompany(onDone),
  });
}

/** The form's `rates` start with those `needed`, whether set or not, and then the company's others. */
export function useRatesForm(needed, onDone) {
  const [company] = useState(useCompany());
  const unset = needed.filter((currency) => currency !== company.currency).map((currency) => [currency, null]);
  return useAppForm({
    schema: ratesSchema,
    defaultValues: { rates: { ...Object.fromEntries(unset), ...company.rates } },
    write: ({ rates }) => companyService.setRates(company, changesTo(ratesSchema.parse(company).rates, rates)),
    onDone: showingCompany(onDone),
  });
}

export function useSupplyPortsForm(onDone) {
  const company = useCompany();
  return useAppForm({
    schema: supplyPortsSchema(),
    defaultValues: { supplyPorts: company.supplyPorts },
    write: ({ supplyPorts }) => companyService.setSupplyPorts(company, supplyPorts),
    onDone: showingCompany(onDone),
  });
}
