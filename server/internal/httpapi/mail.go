package httpapi

import (
	"context"

	"dialpost.example/server/internal/database"
	"dialpost.example/server/internal/httpapi/generated"
	"dialpost.example/server/internal/mail"
)

func (s *Server) ListFolderMails(ctx context.Context, request generated.ListFolderMailsRequestObject) (generated.ListFolderMailsResponseObject, error) {
	page, err := s.Mails.ListFolderMails(ctx, getUserID(ctx), request.ID, toPageRequest(request.Params.Cursor, request.Params.Limit))
	return generated.ListFolderMails200JSONResponse(toMailPage(page)), err
}

func (s *Server) ListInboxMails(ctx context.Context, request generated.ListInboxMailsRequestObject) (generated.ListInboxMailsResponseObject, error) {
	page, err := s.Mails.ListInboxMails(ctx, getUserID(ctx), toPageRequest(request.Params.Cursor, request.Params.Limit))
	return generated.ListInboxMails200JSONResponse(toMailPage(page)), err
}

func (s *Server) SearchMails(ctx context.Context, request generated.SearchMailsRequestObject) (generated.SearchMailsResponseObject, error) {
	parameters := request.Params
	page, err := s.Mails.SearchMails(ctx, getUserID(ctx), mail.SearchRequest{
		Text:           getValue(parameters.Q),
		AccountID:      parameters.AccountID,
		Unread:         getValue(parameters.Unread),
		Starred:        getValue(parameters.Starred),
		HasAttachments: getValue(parameters.HasAttachments),
	}, toPageRequest(parameters.Cursor, parameters.Limit))
	return generated.SearchMails200JSONResponse(toMailPage(page)), err
}

func (s *Server) GetMail(ctx context.Context, request generated.GetMailRequestObject) (generated.GetMailResponseObject, error) {
	detail, err := s.Mails.GetMail(ctx, getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	driveFileIDs, err := s.Drive.FindSavedAttachments(ctx, detail)
	if err != nil {
		return nil, err
	}
	bodyHTML, err := s.Mails.RenderBody(ctx, detail, true)
	response := toMail(detail, bodyHTML)
	for index, attachment := range response.Attachments {
		response.Attachments[index].DriveFileID = toOptional(driveFileIDs[attachment.ID])
	}
	return generated.GetMail200JSONResponse(response), err
}

func (s *Server) GetConversation(ctx context.Context, request generated.GetConversationRequestObject) (generated.GetConversationResponseObject, error) {
	mails, err := s.Mails.GetConversation(ctx, getUserID(ctx), request.ID)
	return generated.GetConversation200JSONResponse{Items: convertAll(mails, toMailSummary)}, err
}

func (s *Server) TriageMails(ctx context.Context, request generated.TriageMailsRequestObject) (generated.TriageMailsResponseObject, error) {
	body := request.Body
	triage := mail.TriageRequest{MailIDs: body.MailIds, Action: mail.Action(body.Action), FolderID: body.FolderID}
	return generated.TriageMails204Response{}, s.Mails.Triage(ctx, getUserID(ctx), triage)
}

func (s *Server) EmptyFolder(ctx context.Context, request generated.EmptyFolderRequestObject) (generated.EmptyFolderResponseObject, error) {
	return generated.EmptyFolder204Response{}, s.Mails.EmptyFolder(ctx, getUserID(ctx), request.ID)
}

func (s *Server) DownloadAttachment(ctx context.Context, request generated.DownloadAttachmentRequestObject) (generated.DownloadAttachmentResponseObject, error) {
	attachment, err := s.Mails.GetAttachment(ctx, getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return nil, s.serveBlob(ctx, attachment.BlobID, attachment.Name, attachment.MIME)
}

func toMailPage(page database.Page[mail.Mail]) generated.MailPage {
	return generated.MailPage{Items: convertAll(page.Items, toMailSummary), NextCursor: page.NextCursor}
}

func toMailSummary(summary mail.Mail) generated.MailSummary {
	return generated.MailSummary{
		ID: summary.ID, AccountID: summary.AccountID, FolderID: summary.FolderID, Folder: generated.FolderRole(summary.Role),
		From: summary.From.Address, FromName: summary.From.Name, To: convertAll(summary.To, toMailAddress),
		Subject: summary.Subject, Snippet: summary.Snippet, ReceivedAt: summary.ReceivedAt,
		Read: summary.Read, Starred: summary.Starred, Draft: summary.Draft, HasAttachments: summary.HasAttachments,
	}
}

func toMail(detail mail.Detail, bodyHTML string) generated.Mail {
	headers := detail.Body.Headers
	return generated.Mail{
		ID: detail.ID, AccountID: detail.AccountID, FolderID: detail.FolderID, Folder: generated.FolderRole(detail.Role),
		From: detail.From.Address, FromName: detail.From.Name, To: convertAll(detail.To, toMailAddress),
		Subject: detail.Subject, Snippet: detail.Snippet, ReceivedAt: detail.ReceivedAt,
		Read: detail.Read, Starred: detail.Starred, Draft: detail.Draft, HasAttachments: detail.HasAttachments,
		Cc:              convertAll(headers.Cc, toMailAddress),
		Bcc:             convertAll(headers.Bcc, toMailAddress),
		ReplyTo:         convertAll(headers.ReplyTo, toMailAddress),
		BodyHTML:        bodyHTML,
		HasRemoteImages: detail.Body.HasRemoteImages,
		HasOwnColors:    detail.Body.HasOwnColors,
		Attachments:     convertAll(detail.ListFiles(), toAttachment),
	}
}

func toMailAddress(address mail.Address) generated.MailAddress {
	return generated.MailAddress{Address: address.Address, Name: address.Name}
}

func toAttachment(attachment mail.Attachment) generated.Attachment {
	return generated.Attachment{ID: attachment.ID, Name: attachment.Name, Mime: attachment.MIME, SizeBytes: attachment.SizeBytes}
}
