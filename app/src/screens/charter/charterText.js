import { t } from 'i18next';
import { VESSEL_TYPES } from '#domain/vessels.js';
import { dayRangeText, deviceToday, joinFacts, moneyText, numberText, shortDayText } from '../../components';

export const typeText = (type) => t(`fleet:type.${type}`);

export const typeOptions = () => VESSEL_TYPES.map((value) => ({ value, label: typeText(value) }));

export const dwtText = ({ dwt }) => t('charter:dwt', { dwt: numberText(dwt) });

export const sizeText = ({ minDwt, maxDwt }) =>
  t('charter:dwt', { dwt: `${numberText(minDwt)}–${numberText(maxDwt)}` });

export const vesselText = (vessel) => joinFacts(typeText(vessel.type), dwtText(vessel), vessel.flagName);

export const routeText = ({ loadPortName, dischargePortName }) => `${loadPortName} → ${dischargePortName}`;

export const laycanText = ({ laycanFrom, laycanTo }) => dayRangeText(laycanFrom, laycanTo);

export const tonnesText = ({ cargoTonnes }) => cargoTonnes && t('charter:tonnes', { tonnes: numberText(cargoTonnes) });

export const cargoText = (voyage) => joinFacts(voyage.cargo, tonnesText(voyage));

export const rateText = ({ rate, currency, rateBasis }) =>
  t(`charter:rateOn.${rateBasis}`, { rate: moneyText(rate, currency) });

export const totalText = ({ estimatedTotal, currency }) => estimatedTotal && moneyText(estimatedTotal, currency);

/** Brokers call a vessel that is already open "spot". */
export const openDayText = ({ openDate }) =>
  openDate <= deviceToday() ? t('charter:listing.spot') : shortDayText(openDate);

export const positionText = (listing) =>
  joinFacts(t('charter:listing.openAt', { port: listing.openPortName }), openDayText(listing));

export const otherSideOf = ({ side }) => (side === 'owner' ? 'charterer' : 'owner');

/** Why a vessel of the owner's fleet does not fit a request, or an empty text when it does. */
export const misfitText = (vessel, request) =>
  joinFacts(
    ...vessel.misfits.map((reason) =>
      t(`charter:misfit.${reason}`, {
        below: numberText(request.minDwt - vessel.dwt),
        above: numberText(vessel.dwt - request.maxDwt),
        type: request.vesselType && typeText(request.vesselType),
      }),
    ),
  );
