package httpapi

import (
	"context"

	"github.com/google/uuid"

	"dialpost.example/server/internal/httpapi/generated"
	"dialpost.example/server/internal/mail"
	"dialpost.example/server/internal/outgoing"
)

func (s *Server) GetDraft(ctx context.Context, request generated.GetDraftRequestObject) (generated.GetDraftResponseObject, error) {
	composition, err := s.Outgoing.GetDraft(ctx, getUserID(ctx), request.ID)
	return generated.GetDraft200JSONResponse(toComposition(composition)), err
}

func (s *Server) SaveDraft(ctx context.Context, request generated.SaveDraftRequestObject) (generated.SaveDraftResponseObject, error) {
	return generated.SaveDraft204Response{}, s.Outgoing.SaveDraft(ctx, getUserID(ctx), request.ID, fromComposition(*request.Body))
}

func (s *Server) DeleteDraft(ctx context.Context, request generated.DeleteDraftRequestObject) (generated.DeleteDraftResponseObject, error) {
	return generated.DeleteDraft204Response{}, s.Outgoing.DeleteDraft(ctx, getUserID(ctx), request.ID)
}

func (s *Server) SendMail(ctx context.Context, request generated.SendMailRequestObject) (generated.SendMailResponseObject, error) {
	send, err := s.Outgoing.SendMail(ctx, getUserID(ctx), fromSendRequest(request.ID, request.Body))
	if err != nil {
		return nil, err
	}
	return generated.SendMail202JSONResponse(toSend(send)), nil
}

func (s *Server) SendViaMessenger(ctx context.Context, request generated.SendViaMessengerRequestObject) (generated.SendViaMessengerResponseObject, error) {
	link, err := s.Outgoing.SendViaMessenger(ctx, getUserID(ctx), fromSendRequest(request.ID, request.Body))
	return generated.SendViaMessenger200JSONResponse(toShareLink(link)), err
}

func (s *Server) ListOutbox(ctx context.Context, request generated.ListOutboxRequestObject) (generated.ListOutboxResponseObject, error) {
	page, err := s.Outgoing.ListOutbox(ctx, getUserID(ctx), toPageRequest(request.Params.Cursor, request.Params.Limit))
	return generated.ListOutbox200JSONResponse{Items: convertAll(page.Items, toSend), NextCursor: page.NextCursor}, err
}

func (s *Server) RetrySend(ctx context.Context, request generated.RetrySendRequestObject) (generated.RetrySendResponseObject, error) {
	return generated.RetrySend204Response{}, s.Outgoing.RetrySend(ctx, getUserID(ctx), request.ID)
}

func (s *Server) DiscardSend(ctx context.Context, request generated.DiscardSendRequestObject) (generated.DiscardSendResponseObject, error) {
	return generated.DiscardSend204Response{}, s.Outgoing.DiscardSend(ctx, getUserID(ctx), request.ID)
}

func (s *Server) RecallSend(ctx context.Context, request generated.RecallSendRequestObject) (generated.RecallSendResponseObject, error) {
	draftID, err := s.Outgoing.RecallSend(ctx, getUserID(ctx), request.ID)
	return generated.RecallSend200JSONResponse{DraftID: draftID}, err
}

func fromSendRequest(id uuid.UUID, body *generated.SendRequest) outgoing.Request {
	return outgoing.Request{ID: id, Composition: fromComposition(body.Composition), DraftID: body.DraftID}
}

func fromComposition(body generated.Composition) outgoing.Composition {
	composition := outgoing.Composition{
		AccountID:   body.AccountID,
		To:          convertAll(body.To, fromMailAddress),
		Cc:          convertAll(body.Cc, fromMailAddress),
		Bcc:         convertAll(body.Bcc, fromMailAddress),
		Subject:     body.Subject,
		BodyHTML:    body.BodyHTML,
		Attachments: convertAll(body.Attachments, fromOutgoingAttachment),
	}
	if original := body.Original; original != nil {
		composition.Original = &outgoing.Original{
			MailID: original.MailID, Mode: outgoing.Mode(original.Mode), QuoteHeader: original.QuoteHeader, IsQuoted: original.IsQuoted,
		}
	}
	return composition
}

func toComposition(composition outgoing.Composition) generated.Composition {
	body := generated.Composition{
		AccountID:   composition.AccountID,
		To:          convertAll(composition.To, toMailAddress),
		Cc:          convertAll(composition.Cc, toMailAddress),
		Bcc:         convertAll(composition.Bcc, toMailAddress),
		Subject:     composition.Subject,
		BodyHTML:    composition.BodyHTML,
		Attachments: convertAll(composition.Attachments, toOutgoingAttachment),
	}
	if original := composition.Original; original != nil {
		body.Original = &generated.OriginalReference{
			MailID: original.MailID, Mode: generated.ComposeMode(original.Mode), QuoteHeader: original.QuoteHeader, IsQuoted: original.IsQuoted,
		}
	}
	return body
}

func fromMailAddress(address generated.MailAddress) mail.Address {
	return mail.Address{Name: address.Name, Address: address.Address}
}

func fromOutgoingAttachment(attachment generated.OutgoingAttachment) outgoing.Attachment {
	return outgoing.Attachment{
		ID: attachment.ID, Origin: outgoing.Origin(attachment.Origin),
		Name: attachment.Name, MIME: attachment.Mime, SizeBytes: attachment.SizeBytes, IsLink: attachment.IsLink,
	}
}

func toOutgoingAttachment(attachment outgoing.Attachment) generated.OutgoingAttachment {
	return generated.OutgoingAttachment{
		ID: attachment.ID, Origin: generated.AttachmentOrigin(attachment.Origin),
		Name: attachment.Name, Mime: attachment.MIME, SizeBytes: attachment.SizeBytes, IsLink: attachment.IsLink,
	}
}

func toSend(send *outgoing.Send) generated.Send {
	body := generated.Send{
		ID:         send.ID,
		AccountID:  send.AccountID,
		State:      generated.SendState(send.State),
		Subject:    send.Composition.Subject,
		Recipients: convertAll(send.Composition.ListRecipients(), toMailAddress),
		Failures:   []generated.SendFailure{},
		CreatedAt:  send.CreatedAt,
	}
	for _, delivery := range send.Deliveries {
		if delivery.IsDelivered() {
			body.DeliveredCount++
		} else if delivery.Reason != "" {
			body.Failures = append(body.Failures, generated.SendFailure{
				Address: delivery.Address, Reason: generated.SendFailureReason(delivery.Reason), ServerReply: delivery.ServerReply,
			})
		}
	}
	return body
}
