import { useServiceQuery } from '../../hooks/useServiceQuery.js';
import { listCitableManuals } from '../../services/answers/questions.js';

/** Returns the query of all manuals, each with its productName. */
export function useCitableManuals() {
  return useServiceQuery(listCitableManuals, [], { topics: ['manuals', 'products'] });
}
