import { recordProblem, resolvePromotion, searchQuerySchema } from '@firstfans/contract';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useCatalog } from '../../api/useCatalog';
import { useServices } from '../../services/ServicesContext';

const DEBOUNCE = 300;

export const isSearchable = (typed) => searchQuerySchema.isValidSync(typed);

const useSettled = (value) => {
  const [settled, setSettled] = useState();
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), DEBOUNCE);
    return () => clearTimeout(timer);
  }, [value]);
  return settled;
};

const isCity = (city) => typeof city?.name === 'string' && Array.isArray(city.teamIds);

const readReply = (catalog, reply) => {
  const sound = (kind) => reply[kind].filter((record) => !recordProblem(kind, record));
  const toPromo = (promotion) =>
    resolvePromotion(promotion, {
      teams: { get: catalog.team },
      venues: { get: catalog.venue },
      games: { get: (id) => catalog.gamesOf(promotion.teamId).find((game) => game.id === id) },
    });
  return {
    teams: sound('teams'),
    promos: sound('promotions').flatMap((promotion) => toPromo(promotion) ?? []),
    venues: sound('venues'),
    cities: reply.cities.filter(isCity).map((city) => ({
      ...city,
      teamNames: city.teamIds.flatMap((id) => catalog.team(id)?.name ?? []),
    })),
  };
};

/** Each query has its own cache entry, so a slow reply to an old one can never replace a newer. */
export const useSearch = (typed) => {
  const { catalogClient } = useServices();
  const query = useSettled(typed.trim());
  const {
    data: reply,
    isError,
    isPlaceholderData,
    refetch,
  } = useQuery({
    queryKey: ['search', query],
    queryFn: ({ signal }) => catalogClient.search(query, signal),
    enabled: query !== undefined,
    placeholderData: keepPreviousData,
  });
  const result = useCatalog((catalog) => reply && readReply(catalog, reply), [reply]);
  return {
    query,
    result,
    isError,
    isCurrent: query === typed.trim() && !isPlaceholderData,
    retry: () => refetch(),
  };
};
