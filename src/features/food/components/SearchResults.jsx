import { differenceBy } from 'es-toolkit';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { Banner, LoadingIndicator, MessageCard } from '@/shared/components';
import { FoodSection } from './FoodSection';

/** Saved foods that match `name`, and below them the database's. The other props are those of `FoodSection`. */
export function SearchResults({ name, database, ...sectionProps }) {
  const { savedFoods } = sectionProps;
  // Logging a database result saves it. For that search its row stays where it was tapped.
  const [loggedResults, setLoggedResults] = useState([]);
  const isLoggedResult = ({ id }) => loggedResults.some((result) => result.id === id && result.name === name);

  const savedMatches = savedFoods.searchFoods(name).filter((food) => !isLoggedResult(food));
  const databaseFoods = database.getFoods(name);
  const isEmpty = savedMatches.length === 0 && databaseFoods?.length === 0;

  if (savedFoods.isLoading) return <LoadingIndicator />;
  return (
    <>
      <FoodSection title="Your foods" foods={savedMatches} {...sectionProps} />
      <FoodSection
        title="USDA FoodData Central"
        foods={differenceBy(databaseFoods ?? [], savedMatches, ({ id }) => id)}
        onLog={({ id }) => setLoggedResults([...loggedResults, { id, name }])}
        {...sectionProps}
      />
      {!databaseFoods && <LoadingIndicator message="Searching the food database" />}
      {database.notice && <Banner tone="warning" {...database.notice} />}
      {isEmpty && (
        <MessageCard
          icon={SearchX}
          title={database.notice ? 'No saved food matches' : 'No foods found'}
          message="Try fewer words, create the food, or add just its calories."
        />
      )}
    </>
  );
}
