import { useSelector } from 'react-redux';
import { ManagerTasks } from '../../components/tasks/ManagerTasks';
import { TechTasks } from '../../components/tasks/TechTasks';
import { VendorTasks } from '../../components/tasks/VendorTasks';
import { selectMember } from '../../store/slices/workspaceSelectors';

export function MyTasksScreen() {
  const role = useSelector((state) => selectMember(state).role);
  if (role === 'Tech') return <TechTasks />;
  if (role === 'Vendor') return <VendorTasks />;
  return <ManagerTasks />;
}
