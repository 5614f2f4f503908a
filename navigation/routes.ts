import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { MaterialDraft } from '@/hooks/materials/materialDraft';
import type { ProductDraft } from '@/hooks/products/productDraft';

export type TabRoutes = {
  Dashboard: undefined;
  Quotes: undefined;
  Products: undefined;
  Materials: undefined;
  Settings: undefined;
};

/** An id that is not stored yet, or none, makes a new record. `edits` opens the form with unsaved text in it. */
export type EditorParams<Draft> = { id?: string; edits?: Partial<Draft> } | undefined;

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  MaterialEditor: EditorParams<MaterialDraft>;
  ProductEditor: EditorParams<ProductDraft>;
  QuoteEditor: { id?: string } | undefined;
  PdfPreview: { id: string };
  ProfileEditor: undefined;
  DefaultsEditor: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- only an interface can merge
    interface RootParamList extends StackRoutes {}
  }
}
