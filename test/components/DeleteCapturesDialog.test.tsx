import { act, render, screen, userEvent } from "@testing-library/react-native";
import { PaperProvider } from "react-native-paper";
import { Provider as StoreProvider } from "react-redux";

import { DeleteCapturesDialog } from "../../components/DeleteCapturesDialog";
import { ToastProvider } from "../../components/ToastProvider";
import { DeviceServicesContext } from "../../hooks/useDeviceServices";
import { selectCaptureIds } from "../../store/capturesSlice";
import { pairSaved, selectPairs } from "../../store/pairsSlice";
import { buildPair } from "../support/builders";
import { setUpCaptures } from "../support/captureDetailActions";
import { createDeferred } from "../support/deferred";
import { flushPromises } from "../support/flushPromises";
import { pressButton } from "../support/userActions";

/** Mounts the dialog for three captures, of which the first two are a pair. */
async function renderDialog() {
  const { device, store, captures } = await setUpCaptures([{}, {}, {}]);
  const captureIds = captures.map(({ id }) => id);
  store.dispatch(pairSaved(buildPair({ afterId: captureIds[0], beforeId: captureIds[1] })));
  const onClose = jest.fn();
  const onDeleted = jest.fn();
  render(
    <DeviceServicesContext value={device}>
      <StoreProvider store={store}>
        <PaperProvider>
          <ToastProvider>
            <DeleteCapturesDialog captureIds={captureIds} onClose={onClose} onDeleted={onDeleted} />
          </ToastProvider>
        </PaperProvider>
      </StoreProvider>
    </DeviceServicesContext>,
  );
  await act(flushPromises);
  return { device, store, captures, captureIds, onClose, onDeleted, user: userEvent.setup() };
}

test("counts a pair once when both of its photos are included", async () => {
  await renderDialog();

  expect(screen.getByText("Delete 3 captures and 1 Before/After pair?")).toBeOnTheScreen();
});

test("deletes the captures and their pair, then closes", async () => {
  const { store, user, onClose, onDeleted } = await renderDialog();

  await pressButton(user, "Delete");

  expect(await screen.findByText("3 captures deleted")).toBeOnTheScreen();
  expect(selectCaptureIds(store.getState())).toEqual([]);
  expect(selectPairs(store.getState())).toEqual([]);
  expect(onDeleted).toHaveBeenCalledTimes(1);
  expect(onClose).toHaveBeenCalledTimes(1);
});

test("Cancel during the delete keeps the captures not yet reached", async () => {
  const { device, store, captureIds, user } = await renderDialog();
  const removal = createDeferred();
  jest.spyOn(device.fileStore, "remove").mockReturnValueOnce(removal.promise);
  await pressButton(user, "Delete");
  await screen.findByRole("heading", { name: "Deleting captures" });

  await pressButton(user, "Cancel");
  removal.resolve();

  expect(await screen.findByText("Stopped. 1 of 3 captures deleted.")).toBeOnTheScreen();
  expect(selectCaptureIds(store.getState())).toEqual(captureIds.slice(1));
});

test("a partial failure names the capture that remains, and stays open until closed", async () => {
  const { device, store, captures, user, onClose } = await renderDialog();
  jest.spyOn(device.fileStore, "move").mockRejectedValueOnce(new Error("EACCES"));

  await pressButton(user, "Delete");

  expect(await screen.findByText("Couldn’t delete 1 capture")).toBeOnTheScreen();
  expect(screen.getByLabelText("Deleted: 2")).toBeOnTheScreen();
  expect(screen.getByText(captures[0].fileName)).toBeOnTheScreen();
  expect(selectCaptureIds(store.getState())).toEqual([captures[0].id]);
  expect(onClose).not.toHaveBeenCalled();
});
