import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button.js';
import { Screen } from '../../components/common/Screen.js';
import { StackHeader } from '../../components/common/ScreenHeader.js';
import { QueryFallback, StateView } from '../../components/common/StateView.js';
import { useServiceQuery } from '../../hooks/useServiceQuery.js';
import { listProducts } from '../../services/products/products.js';
import { MissingReminderView } from './MissingReminderView.js';
import { useReminder } from './reminderQueries.js';
import { TaskForm } from './TaskForm.js';

export function TaskFormScreen({ navigation, route }) {
  const { t } = useTranslation('reminders');
  const { productId, reminderId } = route.params ?? {};
  const taskQuery = useReminder(reminderId);
  const productsQuery = useServiceQuery(listProducts, [], { topics: ['products'] });
  const products = productsQuery.data;
  const header = <StackHeader hasCloseIcon title={t(reminderId ? 'form.editTitle' : 'actions.addTask')} />;

  function renderFallback() {
    if (reminderId && !taskQuery.data) return <MissingReminderView query={taskQuery} />;
    if (!products) return <QueryFallback query={productsQuery} />;
    if (products.length > 0) return null;
    return (
      <StateView icon="washing-machine" title={t('noProducts.title')} message={t('noProducts.message')}>
        <Button
          icon="plus"
          label={t('noProducts.action')}
          onPress={() => navigation.replace('ProductForm', {})}
        />
      </StateView>
    );
  }

  const fallback = renderFallback();
  if (fallback) return <Screen header={header}>{fallback}</Screen>;
  const onlyProductId = products.length === 1 ? products[0].id : undefined;
  return (
    <TaskForm
      header={header}
      task={taskQuery.data}
      productId={productId ?? onlyProductId}
      products={products}
    />
  );
}
